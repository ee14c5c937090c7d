/** The ways to get the operator's attention, wherever the app is. */
export const createAlerts = ({ device, session, stores, power }) => ({
  /** `kind` names the switch in Settings that can turn this tone off. */
  tone(name, kind) {
    if (kind && !stores.settings.getState().tones[kind]) return;
    if (power.isOn()) session.playTone(name);
    else device.audio.playTone(name);
  },

  /** A notice is `{ title, text?, mood?, stopRetrying? }`; mood good or bad. */
  notify(notice) {
    const { title, text = '', stopRetrying = false } = notice;
    if (stores.phone.getState().foreground) {
      stores.attention.setState({ notice: { ...notice } });
    } else {
      device.notifications.post({ title, text, stopRetrying });
    }
  },

  /** A question that waits on screen: `{ kind: 'password' | 'microphone' }`. */
  prompt: prompt => stores.attention.setState({ prompt })
});

/** Settings and messages save unasked, so their failure needs a pop-up. */
export const announceFailedSaves = ({ stores, alerts }) => {
  for (const key of ['settings', 'messages']) {
    stores.storage.subscribe(
      ({ problems }) => problems[key] === 'unsaved',
      failed =>
        failed &&
        alerts.notify({
          title: `Your ${key} were not saved`,
          text: 'Free some space on the phone.',
          mood: 'bad'
        })
    );
  }
};

export const NOT_CONNECTED = { title: 'Not connected', mood: 'bad' };

export const NOT_WHILE_KEYED = {
  title: 'Not while transmitting',
  text: 'Finish your over first.',
  mood: 'bad'
};

export const NO_AUDIO = {
  code: 'noAudio',
  title: 'Audio would not start',
  advice: 'End any phone call, close other voice apps and try again.'
};
