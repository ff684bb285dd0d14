import type * as Phone from './alerts';

// A page cannot schedule an alert, so in a browser only the app's own ringing is heard.

export const readAlertPermission: typeof Phone.readAlertPermission = async () => 'unavailable';
export const askAlertPermission: typeof Phone.askAlertPermission = readAlertPermission;
export const setAlerts: typeof Phone.setAlerts = async () => undefined;
export const ringAtAlarmVolume: typeof Phone.ringAtAlarmVolume = () => () => undefined;
export const muteAlertsInFront: typeof Phone.muteAlertsInFront = () => () => undefined;
export const onAlertTap: typeof Phone.onAlertTap = () => () => undefined;
