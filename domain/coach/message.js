// What an athlete may send to the coach, declared once for the app and the server.
import * as yup from 'yup';

import { choiceField, REQUIRED, textField, uuidField } from '../fields.js';

export const MAX_MESSAGE_CHARACTERS = 2000;
export const MAX_SPEECH_S = 60;
export const MAX_MODEL_WAIT_S = 120;

/** The app outwaits the server, which can say why there was no reply. */
export const REPLY_TIMEOUT_MS = (MAX_MODEL_WAIT_S + 5) * 1000;

const id = () => uuidField().required(REQUIRED);

export const messageSchema = yup.object({
  clientId: id(),
  text: textField(MAX_MESSAGE_CHARACTERS).required(REQUIRED),
  about: yup
    .object({ kind: choiceField(['workout', 'proposal']).required(REQUIRED), id: id() })
    .nullable()
    .default(null),
});
