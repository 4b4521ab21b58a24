import path from 'node:path';

const PREVIEW_PORT = 8091;
const API_PORT = 8100;
const API_URL = `http://127.0.0.1:${API_PORT}`;

/** Set to the address of `npm run dev` to test against it instead of a fresh export and server. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export const previewUrl = runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

export const apiUrl = runningPreviewUrl ? 'http://127.0.0.1:8000' : API_URL;

export const mailDirectory = path.resolve(
  __dirname,
  '../../../server/.dev',
  runningPreviewUrl ? 'mail' : 'e2e-mail',
);

const pythonServerOptions = {
  // Its own ports, database and Redis keys let it run beside `npm run dev`.
  env: {
    DEV_API_PORT: String(API_PORT),
    DEV_SMTP_PORT: '8125',
    DEV_MODEL_PORT: '8126',
    DEV_DATABASE_NAME: 'errata_e2e',
    DEV_REDIS_DATABASE: '1',
    // A new prefix gives each run fresh rate limits.
    REDIS_KEY_PREFIX: `e2e-${Date.now()}`,
    DEV_CORS_ORIGIN: previewUrl,
    DEV_MAIL_DIRECTORY: mailDirectory,
    // An empty address selects the fake model, whatever server/.env sets.
    LLM_BASE_URL: '',
  },
  timeout: 120_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 5000 },
} as const;

export const webServers = runningPreviewUrl
  ? []
  : [
      {
        ...pythonServerOptions,
        name: 'API',
        command: 'poetry -C server run python -m dev.api',
        url: `${API_URL}/health`,
      },
      {
        ...pythonServerOptions,
        name: 'Worker',
        command: 'poetry -C server run python -m dev.worker',
        wait: { stderr: /ready\./ },
      },
      {
        name: 'App',
        command: `npm run preview --workspace dev -- --port ${PREVIEW_PORT}`,
        env: { EXPO_PUBLIC_API_BASE_URL: API_URL },
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
    ];
