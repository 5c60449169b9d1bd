import fc from 'fast-check';

process.env.TZ = 'UTC';
fc.configureGlobal({ seed: Number(process.env.PROPERTY_SEED ?? 1) });
