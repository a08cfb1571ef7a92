import { box } from './form.js';

/** Scores a writing out with two or three strokes. */
export function strikeOut({ context, chance }, { x, y, width, height }, colour) {
  Object.assign(context, { strokeStyle: colour, lineWidth: chance.between(2, 3.2), lineCap: 'round' });
  context.beginPath();
  for (let stroke = chance.whole(2, 3); stroke > 0; stroke--) {
    const level = y + height * (0.15 + stroke * 0.2);
    context.moveTo(x - 9, level + chance.around(5));
    context.quadraticCurveTo(
      x + width / 2,
      level + chance.around(4),
      x + width + 9,
      level + chance.around(5),
    );
  }
  context.stroke();
}

/** Hides a short writing, or a stretch of a long one, under spilt ink. */
export function blot({ context, chance }, { x, y, width, height }, colour) {
  const hidden = width > height * 3 ? width * chance.between(0.5, 0.9) : width;
  const left = x + (width - hidden) / 2;
  context.fillStyle = colour;
  for (let along = 0; along <= hidden; along += height / 4) {
    context.beginPath();
    context.arc(
      left + along,
      y + height / 2 + chance.around(3),
      height * chance.between(0.68, 0.9),
      0,
      2 * Math.PI,
    );
    context.fill();
  }
}

/** A rubber stamp near a place. It is translucent, so what lies beneath stays legible. */
export function stamp(form, { x, y, width, height }) {
  const { context, chance } = form;
  const ownColour = form.colour;
  context.save();
  context.translate(x + width / 2 + chance.around(90), y + height / 2 + chance.around(45));
  context.rotate(chance.around(0.5));
  context.globalAlpha = chance.between(0.35, 0.6);
  form.colour = chance.pick(['#5b34a8', '#2a3fae', '#b02a3a']);
  const face = chance.odds(0.5) ? box(-85, -85, 170, 170) : box(-120, -48, 240, 96);
  const radius = face.width === face.height ? 85 : 4;
  form.outline(face, radius);
  form.outline(box(face.x + 7, face.y + 7, face.width - 14, face.height - 14), radius);
  form.print(chance.pick(['CHECKED ACCOUNTS DEPT.', 'RECEIVED HEAD OFFICE', 'SALES OFFICE 2']), face, {
    align: 'center',
    bold: true,
    size: 22,
  });
  form.colour = ownColour;
  context.restore();
}
