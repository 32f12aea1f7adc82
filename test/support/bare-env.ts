/** An environment for a server, with none of this machine's settings, such as its S3 keys. */
export const bareEnv = (settings: object = {}): NodeJS.ProcessEnv => ({
  PATH: process.env.PATH,
  NODE_ENV: 'production',
  ...settings,
});
