import { useIsFocused } from '@react-navigation/native';
import findLast from 'lodash/findLast.js';
import { useEffect } from 'react';

import { Bubble } from './Bubble.jsx';
import { Composer } from './Composer.jsx';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Label } from '../../components/Label.jsx';
import { List } from '../../components/List.jsx';
import { Scroller } from '../../components/Scroller.jsx';
import { MESSAGES_KEPT } from '../../radio/messages.js';
import { countOf } from '../../radio/wording.js';
import { useRadio, useWatch } from '../useRadio.js';

const AT_THE_BOTTOM = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.5,
  animateAutoScrollToBottom: false
};

const FullNote = () =>
  useWatch('messages', ({ items }) => items.length >= MESSAGES_KEPT) && (
    <Label centred size="caption" colour="quiet">
      The newest {countOf(MESSAGES_KEPT, 'message')} are kept, over all
      accounts.
    </Label>
  );

export const MessagesScreen = ({ account }) => {
  const { markRead } = useRadio().messages;
  const messages = useWatch('messages', ({ items }) =>
    items.filter(({ accountId }) => accountId === account.id)
  );
  const inFront = useIsFocused();
  const isRead = useWatch('phone', phone => phone.foreground) && inFront;
  const hasText = account.protocol === 'iax2';

  useEffect(() => {
    if (isRead && messages.some(({ unread }) => unread)) markRead(account.id);
  }, [markRead, account.id, messages, isRead]);

  return (
    <>
      {messages.length ? (
        <List
          // Sending starts the list again at the bottom, wherever it was.
          key={findLast(messages, { direction: 'out' })?.id}
          data={messages}
          renderItem={({ item, index }) => (
            <Bubble message={item} previous={messages[index - 1]} />
          )}
          maintainVisibleContentPosition={AT_THE_BOTTOM}
          ListHeaderComponent={FullNote}
        />
      ) : (
        <Scroller>
          <EmptyState
            icon="message-square"
            title="No messages"
            text={
              hasText
                ? 'Texts from the node and linked stations appear here.'
                : 'Text messages need an IAX2 account.'
            }
          />
        </Scroller>
      )}
      {hasText && <Composer accountId={account.id} />}
    </>
  );
};
