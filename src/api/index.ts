import type { AxiosInstance } from 'axios';

import { accountsApi } from './accounts';
import { alertsApi } from './alerts';
import { assetsApi } from './assets';
import { attachmentsApi } from './attachments';
import { changesApi } from './changes';
import { createCall, type Caller } from './client';
import { entriesApi } from './entries';
import { organisationApi } from './organisation';
import { peopleApi } from './people';
import { telemetryApi } from './telemetry';

export type Api = ReturnType<typeof createApi>;

export function createApi(http: AxiosInstance, caller: Caller = {}) {
  const call = createCall(http, caller);
  return {
    accounts: accountsApi(call),
    alerts: alertsApi(call),
    assets: assetsApi(call),
    attachments: attachmentsApi(call),
    changes: changesApi(call),
    entries: entriesApi(call),
    organisation: organisationApi(call),
    people: peopleApi(call),
    telemetry: telemetryApi(call),
  };
}
