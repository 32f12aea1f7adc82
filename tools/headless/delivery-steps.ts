import { isDeepStrictEqual } from 'node:util';
import { z } from 'zod';
import { TARGET_TYPES } from '@/core/delivery/kinds';
import { checkDraft, configShape } from '@/core/delivery/presets/check-draft';
import { JOB_SHEETS, typedFields, type Preset } from '@/core/delivery/presets/preset';
import type { Engine } from '@/core/engine';
import { EXPORT_FORMATS } from '@/core/export/formats';
import { step } from './session';

const sendSchema = z.strictObject({
  preset: z.strictObject({
    name: z.string().optional(),
    targetType: z.enum(TARGET_TYPES),
    format: z.enum(EXPORT_FORMATS).default('m4a'),
    filenamePattern: z.string().default(''),
    jobSheet: z.enum(JOB_SHEETS).default('none'),
    isDefault: z.boolean().default(false),
    config: configShape
      .extend({
        port: z.coerce.number().optional(),
        recipients: z.union([z.array(z.string()), z.string().transform((list) => [list])]).optional(),
      })
      .default({}),
  }),
  secret: z
    .strictObject({ password: z.string(), privateKey: z.string(), passphrase: z.string(), token: z.string() })
    .partial()
    .default({}),
  /** Accepts this fingerprint, as after `host-key-changed`. */
  hostKey: z.string().optional(),
});

/** A preset for the same place is used again, with its pinned host key and its unfinished jobs. */
async function savePreset({ presets, platform }: Engine, fields: z.output<typeof sendSchema>): Promise<Preset> {
  const { name, config: typed, ...options } = fields.preset;
  const { password = '', token = '', privateKey, passphrase } = fields.secret;
  const draft = { ...options, ...typedFields(typed), name: name ?? options.targetType, password, token };
  const { config } = checkDraft(draft, platform);
  const known = presets.all.find(
    (other) => other.targetType === draft.targetType && isDeepStrictEqual(other.config, config),
  );
  const form = presets.edit(known?.id);
  form.set(draft);
  for (const secret of ['password', 'privateKey', 'token'] as const) form.forget(secret);
  if (privateKey) await form.importKey(privateKey, passphrase);
  if (token && form.state.getState().fields.includes('refreshToken')) await form.useRefreshToken(token);
  if (fields.hostKey) await form.acceptHostKey(fields.hostKey);
  return form.save();
}

export const deliverySteps = {
  send: step(sendSchema, async ({ engine, editor }, fields) => {
    const { deliveries } = engine;
    await deliveries.runDue();
    // Each step is meant, so a finished job must not make this one look like a double tap.
    await deliveries.clearFinished();
    const preset = await savePreset(engine, fields);
    const [id] = await deliveries.send([editor.dictationId], preset.id);
    await deliveries.runDue();
    const { status, outcome, receipt, lastError } = deliveries.find(id!)!;
    if (status === 'done') return { outcome, remoteName: receipt?.remoteName, size: receipt?.size };
    return { ok: false, status, error: lastError?.code, message: lastError?.detail, hostKey: lastError?.hostKey };
  }),
};
