export default async function stopServer() {
  await globalThis.isolatedServer.stop();
}
