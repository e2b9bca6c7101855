import { zodResolver } from '@hookform/resolvers/zod';
import { CommonActions } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { BLANK_FORM, type UpdateForm, updateFormSchema } from '../../history/draft';
import type { ScreenProps } from '../../navigation/routes';
import { useAttempt } from '../common/useAttempt';
import { useOutbox } from '../outbox/useOutbox';
import { useUpdateDraft } from './useUpdateDraft';

/** `onQueued` runs once the update is safe in the outbox. Spot detail then takes the form's place. */
export function useAddUpdateForm(
  { route, navigation }: ScreenProps<'AddUpdate'>,
  onQueued: () => unknown,
) {
  const { spotId, fromNewSpot = false } = route.params;
  const { queueUpdate } = useOutbox();
  const { run, failure } = useAttempt();
  const draft = useUpdateDraft(spotId, fromNewSpot);
  const [resumedFrom, setResumedFrom] = useState(draft.resumedFrom);
  const { control, handleSubmit, reset, subscribe } = useForm({
    resolver: zodResolver(updateFormSchema),
    defaultValues: draft.form,
  });

  const saveDraft = useEffectEvent((form: UpdateForm) => draft.save({ ...form }));
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [subscribe],
  );

  function startOver() {
    reset(BLANK_FORM);
    draft.save(BLANK_FORM);
    setResumedFrom(undefined);
  }

  function showSpot() {
    // Without a Spot detail underneath, this puts one in the form's place.
    if (!fromNewSpot) return navigation.popTo('SpotDetail', { spotId });
    navigation.dispatch(state => {
      const newSpotAt = state.routes.findIndex(({ name }) => name === 'NewSpot');
      const routes = [
        ...state.routes.slice(0, newSpotAt),
        { name: 'SpotDetail', params: { spotId } },
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  const submit = handleSubmit(async report => {
    await queueUpdate({ ...report, id: draft.id, spot_id: spotId });
    draft.clear();
    if (!navigation.isFocused()) return;
    onQueued();
    showSpot();
  });

  function send() {
    Keyboard.dismiss();
    return run(submit);
  }

  return {
    control,
    status: useController({ control, name: 'status_reported' }),
    photo: useController({ control, name: 'photo' }).field,
    failure: failure?.message,
    resumedFrom,
    startOver,
    send,
  };
}
