import { DEMO_ADMIN, DEMO_SELLERS } from './demoUsers';
import type { DevServer } from '../server/devServer';
import { addTestUser, createTestCompany } from '../testing/accounts';

export async function seedDemoCompany(server: DevServer): Promise<void> {
  const admin = await createTestCompany(server, {
    name: 'Distribuidora Los Ángeles',
    userName: DEMO_ADMIN.name,
    email: DEMO_ADMIN.email,
  });
  for (const seller of DEMO_SELLERS) {
    await addTestUser(server, admin, seller);
  }
}
