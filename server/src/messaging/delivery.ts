/** Someone is watching a spinner, so a silent mail server or gateway is given up on early. */
export const SEND_TIMEOUT_MS = 8000;
