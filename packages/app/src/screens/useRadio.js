import { isLive } from '@fullquiet/engine';
import { createContext, useContext, useEffect, useMemo } from 'react';
import { useStore as useZustand } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

export const RadioContext = createContext(null);

export const useRadio = () => useContext(RadioContext);

const whole = state => state;

/** Follows a part of the store called `name`, compared one level deep. */
export const useWatch = (name, select = whole) =>
  useZustand(useRadio().stores[name], useShallow(select));

export const useItems = name => useWatch(name, ({ items }) => items);

export const useSetting = name => useWatch('settings', all => all[name]);

const useAccount = id =>
  useWatch('accounts', ({ items }) => items.find(account => account.id === id));

export const useSelectedAccount = () =>
  useAccount(useSetting('selectedAccountId'));

export const useCallAccount = () =>
  useAccount(useWatch('call', call => call.accountId));

// The last call may have been another account's.
const useOwn = (name, select) => {
  const selectedId = useSetting('selectedAccountId');
  const isOwn = useWatch('call', call => call.accountId === selectedId);
  const blank = useRadio().stores[name].getInitialState();
  return useWatch(name, state => select(isOwn ? state : blank));
};

/** The selected account's call, and its meters. */
export const useCall = (select = whole) => useOwn('call', select);
export const useMeter = name => useOwn('meters', meters => meters[name]);

/** The selected account as it was called: edits wait for the next Connect. */
export const useStationAccount = () => {
  const saved = useSelectedAccount();
  const called = useCall(call => isLive(call.callState) && call.account);
  return useMemo(
    () => (called ? { ...called, name: saved.name } : saved),
    [called, saved]
  );
};

/** An imported list (`nodes`, or a mode), if there is one, once it is read. */
export const useList = name => {
  const { lists } = useRadio();
  useEffect(() => {
    if (name) lists.open(name);
  }, [lists, name]);
  return useWatch('lists', ({ opened }) => opened[name]);
};

/** Wraps an edit that resolves to `{ error? }`, so that a failure is shown. */
export const useReport = () => {
  const { notify } = useRadio();
  return async edit => {
    const { error } = await edit;
    if (error) notify({ title: 'That did not work', text: error, mood: 'bad' });
  };
};
