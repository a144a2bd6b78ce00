// Android's date and time dialogs. As a mounted component, the dialog would reopen on each render.
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

export default function MomentPicker({ mode, value, minimumDate, maximumDate, onPick, onClose }) {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      onValueChange(_, picked) {
        onPick(picked);
        onClose();
      },
      onDismiss: onClose,
    }),
  );

  useEffect(() => {
    open();
  }, []);

  return null;
}
