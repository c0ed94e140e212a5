import type { RouteTable } from '../../navigation/RouteTable';

export type SignaturesParams = {
  SignEntry: { entryId: string };
  SignatureQueue: undefined;
};

export const signaturesRoutes = {} as RouteTable<SignaturesParams>;
