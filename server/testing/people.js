export const PASSWORD = 'a test password';
export const ADMIN_EMAIL = 'admin@example.com';

/** Two outlets, a `pc` and `tl` of `outlet`, and an `otherPc` and `otherTl` of `otherOutlet`. */
export async function addPeople(admin, actorFor) {
  const outlet = await admin.post('/outlets', { name: 'North Showroom', code: 'N1' });
  const otherOutlet = await admin.post('/outlets', { name: 'South Showroom', code: 'S1' });

  async function addUser(name, role, outletIds) {
    const email = `${name.toLowerCase().replaceAll(' ', '.')}@example.com`;
    return actorFor(await admin.post('/users', { name, email, password: PASSWORD, role, outletIds }));
  }

  return {
    admin,
    outlet,
    otherOutlet,
    addUser,
    pc: await addUser('North PC', 'pc', [outlet.id]),
    tl: await addUser('North TL', 'tl', [outlet.id]),
    otherPc: await addUser('South PC', 'pc', [otherOutlet.id]),
    otherTl: await addUser('South TL', 'tl', [otherOutlet.id]),
  };
}
