import type { RouteTable } from '../../navigation/RouteTable';
import { SignatureDetailScreen } from './SignatureDetailScreen';
import { SignatureQueueScreen } from './SignatureQueueScreen';
import { SignEntryScreen } from './SignEntryScreen';

export type SignaturesParams = {
  SignEntry: { entryId: string; signer?: 'guest' };
  SignatureQueue: undefined;
  SignatureDetail: { signatureId: string };
};

export const signaturesRoutes: RouteTable<SignaturesParams> = {
  SignEntry: { component: SignEntryScreen, path: 'entries/:entryId/sign', isForm: true },
  SignatureQueue: { component: SignatureQueueScreen, path: 'to-sign' },
  SignatureDetail: { component: SignatureDetailScreen, path: 'signatures/:signatureId' },
};
