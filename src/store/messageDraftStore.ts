import { create } from 'zustand';

import { useAccount } from './contexts';

const useMessageDraftStore = create<Record<string, string>>(() => ({}));

/** The unsent text of a comment box or a chat. It outlives its screen, until the app closes. */
export function useMessageDraft(threadId: string): [string, (text: string) => void] {
  const key = `${useAccount().userId}:${threadId}`;
  const text = useMessageDraftStore(drafts => drafts[key] ?? '');
  return [text, newText => useMessageDraftStore.setState({ [key]: newText })];
}
