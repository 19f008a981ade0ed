import { z } from 'zod';

import { sessionSchema, signInMethodsSchema, type Founding, type SignIn } from '../../domain/account';
import type { Call } from './client';

export const accountsApi = (call: Call) => ({
  methods: () => call(signInMethodsSchema, { url: '/auth/methods' }),
  sendCode: (contact: string) =>
    call(z.object({}), { method: 'POST', url: '/auth/codes', data: { contact } }),
  signIn: (data: SignIn) => call(sessionSchema, { method: 'POST', url: '/auth/session', data }),
  found: (data: Founding) => call(sessionSchema, { method: 'POST', url: '/organisations', data }),
  signOut: () => call(z.unknown(), { method: 'DELETE', url: '/auth/session' }),
});
