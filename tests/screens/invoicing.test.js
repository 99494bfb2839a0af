import { openApp } from '../support/phone';
import { addClient, addShift, fill, lacks, openNewestShift, reads, shown } from './steps';

async function withTwoClients() {
  const phone = await openApp();
  for (const name of ['A', 'B']) {
    await addClient(phone, `Client ${name}`);
    await addShift(
      phone,
      { Km: '10', 'Km rate': '0.99', Notes: `About ${name}` },
      `Client ${name}`,
    );
  }
  await phone.tap('Summary');
  return phone;
}

test('a client in Summary shows both earnings, and opens a timesheet of their own', async () => {
  const phone = await withTwoClients();
  reads('by-client', /Client A1\.00 h · \S*60\.00 10\.00 km · \S*9\.90\S*69\.90/);
  for (const name of ['A', 'B']) {
    for (const button of [new RegExp(`^Export Client ${name}`), 'Export CSV', 'Back'])
      await phone.tap(button);
    expect(phone.files.shared.at(-1).text.match(/About ./g)).toEqual([`About ${name}`]);
  }
});

test('Export names the chosen clients, in its row and its preview', async () => {
  const phone = await withTwoClients();
  for (const name of ['Export', /^Clients: /, 'Client A', 'Client B', 'Done'])
    await phone.tap(name);
  expect(shown(/^Clients: /)).toBe('Clients: Client A, Client B');
  reads('preview', /Client A, Client B/);
});

test('a change that is taken back just before leaving gives Export no warning', async () => {
  const phone = await openApp();
  await addShift(phone, {});
  await openNewestShift(phone);
  await fill(phone, { Notes: 'x' });
  await phone.pass(1000);
  await fill(phone, { Notes: '' });
  await phone.tap('Back', { wait: 600 });
  for (const name of ['Summary', 'Export']) await phone.tap(name);
  lacks(/has changes/);
});
