/**
 * The geometry of the photo viewer. A view is `{ zoom, turns, x, y }`: quarter turns clockwise, and the
 * point of the turned photo that lies at the middle of the stage, in fractions from the photo's own middle.
 */

export const MOST_ZOOM = 6;
const FIELD_ZOOM = 2.5;

export const WHOLE_SHEET = { zoom: 1, turns: 0, x: 0, y: 0 };

const clamp = (value, least, most) => Math.min(most, Math.max(least, value));

/** The size at which the turned photo just fits the stage. `shape` is its width over its height. */
function fitted({ stage, shape }, turns) {
  const turnedShape = turns % 2 ? 1 / shape : shape;
  const width = Math.min(stage.width, stage.height * turnedShape);
  return { width, height: width / turnedShape };
}

/** Keeps the zoom in range, and the photo from being dragged off the stage. */
function settled(view, frame) {
  const zoom = clamp(view.zoom, 1, MOST_ZOOM);
  const size = fitted(frame, view.turns);
  const within = (offset, side) => {
    const slack = Math.max(0, 0.5 - frame.stage[side] / (2 * zoom * size[side]));
    return clamp(offset, -slack, slack);
  };
  return { ...view, zoom, x: within(view.x, 'width'), y: within(view.y, 'height') };
}

export const zoomedBy = (view, factor) => ({ ...view, zoom: clamp(view.zoom * factor, 1, MOST_ZOOM) });

export const turned = ({ zoom, turns, x, y }) => ({ zoom, turns: (turns + 1) % 4, x: -y, y: x });

export function draggedBy(view, frame, { changeX, changeY }) {
  const { zoom, turns, x, y } = settled(view, frame);
  const { width, height } = fitted(frame, turns);
  return { zoom, turns, x: x - changeX / (zoom * width), y: y - changeY / (zoom * height) };
}

/** A double tap zooms in on its point of the stage, or back out. */
export function tappedAt({ zoom, turns }, frame, { x, y }) {
  if (zoom > 1) return { ...WHOLE_SHEET, turns };
  const { width, height } = fitted(frame, turns);
  const { stage } = frame;
  return { zoom: FIELD_ZOOM, turns, x: (x - stage.width / 2) / width, y: (y - stage.height / 2) / height };
}

export function centredOn(box) {
  if (!box) return WHOLE_SHEET;
  const [x0, y0, x1, y1] = box;
  return { zoom: FIELD_ZOOM, turns: 0, x: (x0 + x1 - 1) / 2, y: (y0 + y1 - 1) / 2 };
}

/** Where the photo lies on the stage. Only its transform changes with a zoom or drag, so nothing is decoded again. */
export function photoStyle(view, frame) {
  const { zoom, turns, x, y } = settled(view, frame);
  const { width, height } = fitted(frame, turns);
  return {
    ...(turns % 2 ? { width: height, height: width } : { width, height }),
    transform: [
      { scale: zoom },
      { translateX: -x * width },
      { translateY: -y * height },
      { rotate: `${turns * 90}deg` },
    ],
  };
}
