import type { FakeAdapters } from '@dev/fakes/createFakeAdapters';
import type { Page } from '@playwright/test';

/** Makes each read of trips from the fake phone's database hang or fail. Call it before `open`. */
export async function injectTripReadFault(page: Page, fault: 'hang' | 'fail'): Promise<void> {
  await page.addInitScript((isHanging) => {
    Object.defineProperty(window, 'waypostFakes', {
      set({ sqlite }: FakeAdapters) {
        const { openDatabase } = sqlite;
        sqlite.openDatabase = async (name) => {
          const connection = await openDatabase(name);
          return {
            ...connection,
            execute(sql, parameters) {
              if (!sql.startsWith('SELECT record FROM trips'))
                return connection.execute(sql, parameters);
              return isHanging
                ? new Promise(() => {})
                : Promise.reject(new Error('disk I/O error'));
            },
          };
        };
      },
    });
  }, fault === 'hang');
}
