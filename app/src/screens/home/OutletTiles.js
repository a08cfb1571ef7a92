import { Grid, Tile } from '../../components';
import { counts, total } from './counts';

export function OutletTiles({ outlets, onOpen }) {
  return (
    <Grid wideColumns={counts.length}>
      {counts.map(({ key, caption, icon, dark, screen, filters }) => {
        const newToday = total(outlets, (outlet) => outlet.newToday[key]);
        return (
          <Tile
            key={key}
            {...{ caption, icon, dark }}
            value={total(outlets, (outlet) => outlet[key])}
            note={newToday > 0 ? `${newToday} new today` : 'None new today'}
            onPress={() => onOpen(screen, filters)}
          />
        );
      })}
    </Grid>
  );
}
