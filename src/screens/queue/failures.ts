import type { Failure } from '@/core/delivery/connection';
import type { DeliveryErrorCode } from '@/core/delivery/delivery-error';
import { defineMessages, errorMessages, type Language, translate } from '@/i18n';

type Complete = Record<DeliveryErrorCode, Record<Language, string>>;

/** What happened, in a few words. */
const failureTitles = defineMessages({
  unreachable: { en: 'Not reachable', de: 'Nicht erreichbar' },
  'timed-out': { en: 'No answer', de: 'Keine Antwort' },
  'server-busy': { en: 'Server busy', de: 'Server ausgelastet' },
  'server-error': { en: 'Fault on the server', de: 'Störung auf dem Server' },
  'verification-failed': { en: 'File did not arrive intact', de: 'Datei kam fehlerhaft an' },
  'sign-in-needed': { en: 'Sign-in needed', de: 'Anmeldung erforderlich' },
  'host-key-changed': { en: 'The server’s key has changed', de: 'Serverschlüssel hat sich geändert' },
  'no-such-folder': { en: 'No such folder', de: 'Ordner nicht gefunden' },
  'no-permission': { en: 'No permission', de: 'Keine Berechtigung' },
  'target-full': { en: 'No space left', de: 'Kein Speicherplatz' },
  'name-refused': { en: 'Name refused', de: 'Name abgelehnt' },
  'too-large': { en: 'File too large', de: 'Datei zu groß' },
  'insecure-address': { en: 'Address not encrypted', de: 'Adresse nicht verschlüsselt' },
  'not-available-here': { en: 'Not available here', de: 'Hier nicht verfügbar' },
  'no-mail-account': { en: 'No mail account', de: 'Kein E-Mail-Konto' },
  'mail-interrupted': { en: 'The mail may not have been sent', de: 'E-Mail möglicherweise nicht gesendet' },
  'preset-removed': { en: 'The preset was deleted', de: 'Versandprofil wurde gelöscht' },
}) satisfies Complete;

/** What to do about it. Each fits both a delivery and a connection test. */
const failureAdvice = defineMessages({
  unreachable: {
    en: 'The server could not be reached. Check your connection, and the address in the preset.',
    de: 'Der Server war nicht zu erreichen. Prüfen Sie Ihre Verbindung und die Adresse im Versandprofil.',
  },
  'timed-out': {
    en: 'The server stopped answering. Try again where the connection is better.',
    de: 'Der Server hat nicht mehr geantwortet. Versuchen Sie es bei besserer Verbindung erneut.',
  },
  'server-busy': {
    en: 'The server asks for a break. Try again in a few minutes.',
    de: 'Der Server nimmt zurzeit nichts an. Versuchen Sie es in einigen Minuten erneut.',
  },
  'server-error': {
    en: 'The server reported a fault. If it goes on, tell whoever runs the server.',
    de: 'Der Server hat einen Fehler gemeldet. Hält das an, wenden Sie sich an seinen Betreiber.',
  },
  'verification-failed': {
    en: 'What arrived differs from what was sent, so it does not count as delivered. Try again.',
    de: 'Die angekommene Datei weicht von der gesendeten ab und gilt nicht als übermittelt. Versuchen Sie es erneut.',
  },
  'sign-in-needed': {
    en: 'The sign-in was refused or has expired. Check the sign-in details in the preset, or sign in again there.',
    de: 'Die Anmeldung wurde abgelehnt oder ist abgelaufen. Prüfen Sie die Zugangsdaten im Versandprofil oder melden Sie sich dort neu an.',
  },
  'host-key-changed': {
    en: 'Nothing was sent, not even your password. The server may have been set up anew, or someone may be posing as it. Compare the new key with whoever runs the server.',
    de: 'Es wurde nichts übertragen, auch kein Passwort. Der Server wurde vielleicht neu eingerichtet, oder jemand gibt sich als dieser aus. Gleichen Sie den neuen Schlüssel mit dem Betreiber ab.',
  },
  'no-such-folder': {
    en: 'The folder does not exist and could not be created. Check the folder in the preset.',
    de: 'Der Ordner existiert nicht und ließ sich nicht anlegen. Prüfen Sie den Ordner im Versandprofil.',
  },
  'no-permission': {
    en: 'This account may not save files there. Choose another folder, or ask for the right to write.',
    de: 'Dieses Konto darf dort keine Dateien ablegen. Wählen Sie einen anderen Ordner oder lassen Sie sich Schreibrechte geben.',
  },
  'target-full': {
    en: 'The destination is full. Make room there, then try again.',
    de: 'Der Speicher am Ziel ist voll. Schaffen Sie dort Platz und versuchen Sie es erneut.',
  },
  'name-refused': {
    en: 'The destination does not take this file or folder name. Change it in the preset.',
    de: 'Das Ziel nimmt diesen Datei- oder Ordnernamen nicht an. Ändern Sie ihn im Versandprofil.',
  },
  'too-large': {
    en: 'The destination does not take a file of this size. Send it as MPEG-4, or split the dictation.',
    de: 'Das Ziel nimmt keine Datei dieser Größe an. Senden Sie sie als MPEG-4 oder teilen Sie das Diktat auf.',
  },
  'insecure-address': {
    en: 'Nothing was sent, because others could have read it. Use an address that begins with https://.',
    de: 'Es wurde nichts übertragen, weil Dritte hätten mitlesen können. Verwenden Sie eine Adresse, die mit https:// beginnt.',
  },
  'not-available-here': {
    en: 'This destination cannot be used on this device. Send with another preset.',
    de: 'Dieses Ziel lässt sich auf diesem Gerät nicht nutzen. Senden Sie mit einem anderen Versandprofil.',
  },
  'no-mail-account': {
    en: 'No mail account is set up on this device. Share the file with another app, or set up an account and retry.',
    de: 'Auf diesem Gerät ist kein E-Mail-Konto eingerichtet. Teilen Sie die Datei mit einer anderen App oder richten Sie ein Konto ein.',
  },
  'mail-interrupted': {
    en: 'The app was closed while the mail was open. Look in your sent mail, and retry if it is not there.',
    de: 'Die App wurde bei geöffneter E-Mail beendet. Sehen Sie unter „Gesendet“ nach und wiederholen Sie den Versand, falls sie dort fehlt.',
  },
  'preset-removed': {
    en: 'Send the dictation again with another preset, or share the file.',
    de: 'Senden Sie das Diktat mit einem anderen Versandprofil erneut oder teilen Sie die Datei.',
  },
}) satisfies Complete;

const isOfDelivery = (code: Failure['code']): code is DeliveryErrorCode => code in failureTitles;

/** A failure on the device, such as a full disk, has the words that it has everywhere. */
export function explain({ code }: Pick<Failure, 'code'>, language: Language): { title?: string; message: string } {
  if (!isOfDelivery(code)) return { message: translate(errorMessages, language)[code] };
  return { title: translate(failureTitles, language)[code], message: translate(failureAdvice, language)[code] };
}
