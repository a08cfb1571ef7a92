import { Grid, Tile } from '../../components';
import { counts } from './counts';

/** `figures` are one outlet's counts, or the total of several. */
export function OutletTiles({ figures, onOpen }) {
  return (
    <Grid wideColumns={counts.length}>
      {counts.map(({ key, caption, icon, dark, screen, filters }) => (
        <Tile
          key={key}
          {...{ caption, icon, dark }}
          value={figures[key]}
          note={`${figures.newToday[key] || 'None'} new today`}
          onPress={() => onOpen(screen, filters)}
        />
      ))}
    </Grid>
  );
}
