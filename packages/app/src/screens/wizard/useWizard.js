import { checkAccount, checkField, defaultName } from '@fullquiet/engine';
import { useState } from 'react';

import { isField, stepsFor } from './steps.js';

const BLANK = { protocol: 'iax2', txGain: 0, rxGain: 0, codec: 'ulaw' };

// Stands in for the stored password, which the form never loads.
const UNCHANGED = 'unchanged';

const textOf = (step, draft) => String(draft[step.name] ?? step.offer ?? '');

/**
 * The wizard's state. From nothing it asks every question in turn. Given a
 * `start` (an account to edit, or what a paste held), or once Review has been
 * reached, it asks only what is missing or wrong and then returns to Review.
 */
export const useWizard = ({ start, firstStep, keepsPassword }) => {
  const check = (step, draft) => {
    const text = textOf(step, draft);
    const isKept = step.name === 'password' && keepsPassword && !text;
    if (isKept || !isField(step)) return {};
    return checkField(step.name, text, {
      protocol: draft.protocol,
      port: draft.port
    });
  };

  const firstOpenStep = draft =>
    stepsFor(draft).find(step => {
      const isUnasked =
        !draft.id && !step.offer && draft[step.name] === undefined;
      // A name can be made up from the rest.
      if (step.name === 'name' && isUnasked) return false;
      return isField(step) && (isUnasked || check(step, draft).error);
    })?.name ?? 'review';

  const arriveAt = (name, draft, inOrder) => ({
    name,
    draft:
      name === 'review'
        ? { ...draft, name: draft.name ?? defaultName(draft) }
        : draft,
    inOrder: inOrder && name !== 'review',
    refused: false
  });

  const [state, setState] = useState(() => {
    const draft = { ...BLANK, ...start };
    return arriveAt(
      firstStep ?? (start ? firstOpenStep(draft) : 'protocol'),
      draft,
      !start
    );
  });
  const [isChanged, setChanged] = useState(Boolean(start && !start.id));

  const { draft, inOrder } = state;
  const steps = stepsFor(draft);
  const place = steps.findIndex(step => step.name === state.name);
  const step = steps[place];
  const result = check(step, draft);

  const goTo = name => setState(arriveAt(name, draft, inOrder));

  const next = () => {
    if (result.error) return setState({ ...state, refused: true });
    const tidied = { ...draft, ...result.also };
    if ('value' in result) tidied[step.name] = result.value;
    const name = inOrder
      ? stepsFor(tidied)[place + 1].name
      : firstOpenStep(tidied);
    setState(arriveAt(name, tidied, inOrder));
  };

  /** Every way to Review has checked every step, so this cannot fail there. */
  const toAccount = () => {
    const { password, ...account } = checkAccount({
      ...draft,
      password: draft.password || UNCHANGED
    }).account;
    return draft.password ? { ...account, password } : account;
  };

  return {
    draft,
    steps,
    step,
    place,
    inOrder,
    isChanged,
    keepsPassword,
    result,
    error: state.refused ? result.error : undefined,
    textOf: asked => textOf(asked, draft),
    goTo,
    next,
    toAccount,
    back: () => goTo(steps[place - 1].name),
    change(changes) {
      setChanged(true);
      setState(now => ({
        ...now,
        draft: { ...now.draft, ...changes },
        refused: false
      }));
    }
  };
};
