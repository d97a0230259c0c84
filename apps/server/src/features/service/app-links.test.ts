import { useServer } from '#test/use-server.js';

const phoneApp = { id: 'com.example.repair', appleTeamId: 'ABCDE12345', androidCerts: ['AB:CD'] };
const withApp = useServer({ config: { phoneApp } });
const withoutApp = useServer();
const wellKnown = (server, name) => fetch(`${server.url}/.well-known/${name}`);

test('phones learn that the store app may open a workshop’s link and a tag’s', async () => {
  const apple = await (await wellKnown(withApp, 'apple-app-site-association')).json();
  expect(apple.applinks.details).toEqual([
    {
      appIDs: ['ABCDE12345.com.example.repair'],
      components: expect.arrayContaining([{ '/': '/workshops/*' }, { '/': '/tag/*' }]),
    },
  ]);
  expect(await (await wellKnown(withApp, 'assetlinks.json')).json()).toMatchObject([
    { target: { package_name: phoneApp.id, sha256_cert_fingerprints: ['AB:CD'] } },
  ]);
});

test('without a store app, no app may', async () => {
  for (const name of ['apple-app-site-association', 'assetlinks.json']) {
    expect((await wellKnown(withoutApp, name)).status).toBe(404);
  }
});
