import { Grid } from '../../components';
import { KindDonut } from './KindDonut';
import { Trend } from './Trend';

export function ReportCharts(props) {
  if (props.report.totals.givenAmount === 0) return null;
  return (
    <Grid columns={1} wideColumns={2}>
      <KindDonut {...props} />
      <Trend {...props} />
    </Grid>
  );
}
