import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useShowDialog } from '../../ui/overlay/Dialog';

/** Asks before a form with unsaved input is left. Returns a function that leaves without asking. */
export function useDiscardPrompt(hasUnsavedInput: boolean): (navigateAway?: () => void) => void {
  const navigation = useNavigation();
  const showDialog = useShowDialog();
  const isPromptSkipped = useRef(false);
  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isPromptSkipped.current) {
      navigation.dispatch(data.action);
      return;
    }
    void showDialog({
      title: 'Discard changes?',
      paragraphs: ['What you entered has not been saved.'],
      confirmLabel: 'Discard',
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
  return (navigateAway = () => navigation.goBack()) => {
    isPromptSkipped.current = true;
    navigateAway();
  };
}
