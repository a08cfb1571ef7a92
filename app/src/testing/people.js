const TIME_ZONE = 'Asia/Kolkata';
const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;

export const outlet = { id: idOf(1), name: 'North Showroom', code: 'N1', timeZone: TIME_ZONE };
export const otherOutlet = { id: idOf(2), name: 'South Showroom', code: 'S1', timeZone: TIME_ZONE };

const person = (number, name, role, outlets) => ({
  id: idOf(number),
  email: `${role}@example.com`,
  outletIds: outlets.map(({ id }) => id),
  active: true,
  name,
  role,
});

export const pc = person(11, 'North PC', 'pc', [outlet]);
export const tl = person(12, 'North TL', 'tl', [outlet]);
export const admin = person(13, 'Admin', 'admin', []);
