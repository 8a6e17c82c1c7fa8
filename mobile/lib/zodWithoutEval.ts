import * as z from 'zod';

// Zod compiles its parsers with eval, which the web build's content security policy forbids.
z.config({ jitless: true });
