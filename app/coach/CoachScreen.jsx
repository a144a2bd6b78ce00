// The Coach tab: the thread, with the composer or voice mode under it.
import Loaded from '../../src/components/ui/Loaded';
import Screen from '../../src/components/ui/Screen';
import { useAskedElsewhere } from '../../src/hooks/coach/useAskedElsewhere';
import { useChat } from '../../src/hooks/coach/useChat';
import { useCoachFeatures, useThread } from '../../src/hooks/coach/useThread';
import { useVoiceMode } from '../../src/hooks/coach/useVoiceMode';
import { useIsOnline } from '../../src/hooks/useIsOnline';
import { useText } from '../../src/hooks/useText';
import ChatStatus from './components/ChatStatus';
import Composer from './components/Composer';
import Suggestions from './components/Suggestions';
import Thread from './components/Thread';
import VoicePanel from './components/VoicePanel';
import Welcome from './components/Welcome';

const SKELETON = [48, 120, 48, 96];

export default function CoachScreen() {
  const { t } = useText();
  const thread = useThread();
  const chat = useChat();
  const voice = useVoiceMode(chat.ask);
  const { hasChat, hasVoice } = useCoachFeatures();
  const canSend = useIsOnline() && hasChat && !chat.waiting;
  const isEmpty = !thread.data?.length && !chat.waiting;
  const isTyping = voice.phase === 'closed';
  const suggests = !isEmpty && !chat.draft && !thread.data?.[0]?.warning;
  useAskedElsewhere(chat.send);

  const footer = (
    <>
      <ChatStatus chat={chat} error={isTyping ? chat.error : voice.error} hasChat={hasChat} />
      {isTyping ? (
        <>
          {suggests && <Suggestions disabled={!canSend} onAsk={chat.send} />}
          <Composer chat={chat} canSend={canSend} onSpeak={hasVoice ? voice.open : null} />
        </>
      ) : (
        <VoicePanel voice={voice} />
      )}
    </>
  );

  return (
    <Screen
      title={t('tabs.Coach')}
      source="calculated"
      scroll={false}
      offlineMessage={t('coach.offline')}
      footer={footer}
    >
      <Loaded query={thread} skeleton={SKELETON}>
        {() =>
          isEmpty ? (
            <Welcome disabled={!canSend || !isTyping} onAsk={chat.send} />
          ) : (
            <Thread thread={thread} waiting={chat.waiting} />
          )
        }
      </Loaded>
    </Screen>
  );
}
