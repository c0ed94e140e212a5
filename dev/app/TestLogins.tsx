import { useTranslation } from 'react-i18next';

import type { Role } from '../../src/api/types';
import { Button, Chip, Row, Section } from '../../src/components/ui';
import { useAction } from '../../src/hooks/useAction';
import { getLanguage } from '../../src/i18n';
import { usePlatform } from '../../src/platform/PlatformContext';
import { setCurrentWorkspaceId } from '../../src/repositories/currentWorkspaceRepository';
import type { SignInExtrasProps } from '../../src/screens/auth/SignInScreen';
import { useSession } from '../../src/store/contexts';
import demoPeople from '../demoPeople.json';

const TEXTS = {
  en: { demo: 'Try the demo as', mailbox: 'Development mailbox', fill: 'Use the emailed code' },
  es: {
    demo: 'Prueba la demo como',
    mailbox: 'Buzón de desarrollo',
    fill: 'Usar el código recibido',
  },
};

/** One-tap demo logins, and the code from the mailbox stand-in for any other address. */
export function TestLogins({ codeRecipient, onCode }: SignInExtrasProps) {
  const { t } = useTranslation();
  const { apiUrl } = usePlatform().config;
  const session = useSession();
  const texts = TEXTS[getLanguage()];

  async function readCode(email: string): Promise<string> {
    const response = await fetch(`${apiUrl}/dev/mailbox/${encodeURIComponent(email)}`);
    const messages: { subject: string }[] = await response.json();
    return messages.map(message => /^\d{6}/.exec(message.subject)?.[0]).find(Boolean) ?? '';
  }

  const fillCode = useAction(async (email: string) => onCode(await readCode(email)));
  const openDemo = useAction(async (email: string) => {
    await session.requestCode(email, getLanguage());
    await session.verifyCode(email, await readCode(email), getLanguage());
    const state = session.state.getState();
    if (state.phase === 'signedIn') {
      const [workspace] = await state.account.api.request('get', '/workspaces', {});
      await (workspace && setCurrentWorkspaceId(state.account.database, workspace.id));
    }
  });

  if (codeRecipient) {
    return (
      <Section title={texts.mailbox}>
        <Button
          variant="secondary"
          icon="mail-open-outline"
          label={texts.fill}
          onPress={() => fillCode.run(codeRecipient)}
        />
      </Section>
    );
  }
  return (
    <Section title={texts.demo}>
      <Row wrap>
        {demoPeople.map(({ email, display_name, role }) => (
          <Chip
            key={email}
            label={`${display_name.split(' ')[0]} · ${t(`common.roles.${role as Role}`)}`}
            onPress={() => openDemo.run(email)}
          />
        ))}
      </Row>
    </Section>
  );
}
