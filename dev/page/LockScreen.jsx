import { Buttons } from './Buttons.jsx';

export const LockScreen = ({ phone, state: { status, posts, denied } }) => {
  const tap = (title, action) => [title, () => phone.tapNotification(action)];
  const cards = [
    status && {
      ...status,
      actions: [
        status.keyed ? tap('Stop', 'stop') : tap('Talk', 'talk'),
        tap('Disconnect', 'disconnect')
      ]
    },
    ...posts
      .slice(-3)
      .reverse()
      .map(post => ({
        ...post,
        actions: post.stopRetrying ? [tap('Stop retrying', 'disconnect')] : []
      }))
  ].filter(card => card && !denied.includes('notifications'));

  return (
    <div className="lock-screen" data-testid="lock-screen">
      <h2>Locked</h2>
      {cards.map(({ title, text, actions }, place) => (
        <section key={place}>
          <h2>{title}</h2>
          <p>{text}</p>
          <Buttons entries={actions} />
        </section>
      ))}
    </div>
  );
};
