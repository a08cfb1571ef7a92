import { FIGURES } from '#core/discountReport.js';
import { formatRupees } from '#core/money.js';
import { countOf } from '#core/text.js';
import { FigureCard, Grid } from '../../components';
import { useWide } from '../../hooks';
import { FIGURE_LOOKS, shareOf, shortRupees } from './figures';

const PARTS = { givenAmount: 'of all given', atStakeAmount: 'of all at stake', breachAmount: 'of breaches' };

function noteOn(totals, figure) {
  const { of } = FIGURE_LOOKS[figure];
  if (!of) return `On ${countOf(totals.bookingCount, 'booking')}`;
  return totals[of] > 0 && `${shareOf(totals[figure], totals[of])} ${PARTS[of]}`;
}

export function ReportTotals({ totals, onOpen }) {
  const charactersThatFit = useWide() ? 13 : 10;
  const fitted = (amount) =>
    (formatRupees(amount).length > charactersThatFit ? shortRupees : formatRupees)(amount);
  return (
    <Grid>
      {Object.entries(FIGURES).map(([figure, label]) => (
        <FigureCard
          key={figure}
          label={label}
          value={fitted(totals[figure])}
          note={noteOn(totals, figure)}
          tone={FIGURE_LOOKS[figure].tone}
          onPress={() => onOpen({ figure })}
        />
      ))}
    </Grid>
  );
}
