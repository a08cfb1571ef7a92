/** A looping scrawl with a flourish beneath, in the context's stroke colour. */
export function drawSignature(context, chance, { x, y, width, height }) {
  const base = y + height * 0.75;
  const start = x + width * chance.between(0.1, 0.25);
  const loops = chance.whole(5, 8);
  const step = (width * 0.6) / loops;
  context.save();
  context.lineWidth = height / 45;
  context.lineCap = context.lineJoin = 'round';
  context.beginPath();
  context.moveTo(start, base);
  for (let loop = 0; loop < loops; loop++) {
    const left = start + loop * step;
    const top = base - height * (loop === 0 || chance.odds(0.25) ? 0.9 : chance.between(0.2, 0.4));
    const reach = step * chance.between(1, 2.2);
    context.bezierCurveTo(left + reach, top, left - reach * 0.3, top, left + step * 0.4, base - loop);
    context.quadraticCurveTo(left + step * 0.6, base + height * 0.1, left + step, base - height * 0.1);
  }
  context.moveTo(start - step / 2, base + height * 0.18);
  context.quadraticCurveTo(x + width / 2, base + height * 0.02, x + width * 0.9, base + chance.around(4));
  context.stroke();
  context.restore();
}
