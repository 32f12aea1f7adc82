import type { PatternToken } from '@/core/delivery/pattern';
import type { Problem } from '@/core/delivery/presets/preset';
import type { KeyErrorCode } from '@/core/ports/file-servers';
import { defineMessages, type Language } from '@/i18n';

type Words<Key extends string> = Record<Key, Record<Language, string>>;

export const fieldMessages = defineMessages({
  recipients: { en: 'Recipients', de: 'Empfänger' },
  recipientsHint: { en: 'Separate several with commas.', de: 'Trennen Sie mehrere mit Kommas.' },
  subject: { en: 'Subject', de: 'Betreff' },
  url: { en: 'Address', de: 'Adresse' },
  webDavHint: {
    en: 'Nextcloud shows it under Files, Settings, WebDAV.',
    de: 'Nextcloud zeigt sie unter Dateien, Einstellungen, WebDAV.',
  },
  bucketHint: {
    en: 'Without an address, files are only saved on this device.',
    de: 'Ohne Adresse werden Dateien nur auf diesem Gerät gespeichert.',
  },
  host: { en: 'Server', de: 'Server' },
  hostHint: { en: 'You can paste a whole address.', de: 'Sie können eine ganze Adresse einfügen.' },
  port: { en: 'Port', de: 'Port' },
  username: { en: 'User name', de: 'Benutzername' },
  password: { en: 'Password', de: 'Passwort' },
  token: { en: 'Access token', de: 'Zugangstoken' },
  bucket: { en: 'Bucket', de: 'Bucket' },
  folder: { en: 'Folder', de: 'Ordner' },
  folderHint: { en: 'Optional. A missing folder is created.', de: 'Optional. Ein fehlender Ordner wird angelegt.' },
  clientId: { en: 'Client ID', de: 'Client-ID' },
  clientIdHint: {
    en: 'This copy of the app is not registered with the provider. Register it there with the redirect address below, and enter the ID that you get.',
    de: 'Diese Ausgabe der App ist beim Anbieter nicht registriert. Registrieren Sie sie dort mit der Umleitungsadresse unten und tragen Sie die erhaltene ID ein.',
  },
  redirectUri: { en: 'Redirect address', de: 'Umleitungsadresse' },
  filenamePattern: { en: 'File name', de: 'Dateiname' },
  example: { en: (text: string) => `Example: ${text}`, de: (text: string) => `Beispiel: ${text}` },
  insert: { en: (word: string) => `Insert ${word}`, de: (word: string) => `${word} einfügen` },
  formatsHint: {
    en: 'Tap a word to insert it. Other forms: {date:YYYYMMDD}, {time:HHmmss}, {priority:1|0}',
    de: 'Antippen fügt den Platzhalter ein. Andere Formen: {date:TT.MM.JJJJ}, {time:HHmmss}, {priority:eilig|normal}',
  },

  stored: { en: 'Stored safely. Type to replace it.', de: 'Sicher gespeichert. Eine Eingabe ersetzt es.' },
  reveal: { en: (field: string) => `Show ${field}`, de: (field: string) => `${field} anzeigen` },
  conceal: { en: (field: string) => `Hide ${field}`, de: (field: string) => `${field} verbergen` },
  forget: { en: (field: string) => `Remove ${field}`, de: (field: string) => `${field} entfernen` },

  privateKey: { en: 'Private key', de: 'Privater Schlüssel' },
  importKey: { en: 'Use a key file instead', de: 'Schlüsseldatei verwenden' },
  keyHeld: { en: 'Imported, and kept on this device', de: 'Importiert; bleibt auf diesem Gerät' },
  passphrase: { en: 'Passphrase', de: 'Passphrase' },
  passphraseHint: {
    en: (file: string) => `“${file}” is protected. Its passphrase is needed only this once.`,
    de: (file: string) => `„${file}“ ist geschützt. Die Passphrase wird nur dieses eine Mal benötigt.`,
  },
  unlockKey: { en: 'Open the key', de: 'Schlüssel öffnen' },
  openingKey: { en: 'Opening the key…', de: 'Schlüssel wird geöffnet …' },

  signIn: { en: 'Sign in', de: 'Anmelden' },
  signOut: { en: 'Sign out', de: 'Abmelden' },
  signedIn: { en: 'Signed in', de: 'Angemeldet' },
  signedOut: { en: 'Not signed in', de: 'Nicht angemeldet' },
  signInFailed: { en: 'The sign-in did not work', de: 'Die Anmeldung ist fehlgeschlagen' },
  signInAdvice: {
    en: 'Check your connection, allow the sign-in window to open, and try again.',
    de: 'Prüfen Sie Ihre Verbindung, lassen Sie das Anmeldefenster zu und versuchen Sie es erneut.',
  },
});

export const tokenWords = defineMessages({
  name: { en: 'Name', de: 'Name' },
  date: { en: 'Date', de: 'Datum' },
  time: { en: 'Time', de: 'Uhrzeit' },
  tags: { en: 'Tags', de: 'Schlagwörter' },
  author: { en: 'Author', de: 'Verfasser' },
  type: { en: 'Work type', de: 'Dokumentart' },
  ref: { en: 'Reference', de: 'Aktenzeichen' },
  priority: { en: 'Priority', de: 'Priorität' },
  seconds: { en: 'Seconds', de: 'Sekunden' },
}) satisfies Words<PatternToken>;

export const problemWords = defineMessages({
  required: { en: 'Fill in this field.', de: 'Bitte füllen Sie dieses Feld aus.' },
  'too-long': { en: 'This is too long. Shorten it.', de: 'Diese Eingabe ist zu lang. Bitte kürzen Sie sie.' },
  'enter-again': {
    en: 'Enter this again: what is stored belongs to the old address.',
    de: 'Bitte erneut eingeben: Das Gespeicherte gehört zur alten Adresse.',
  },
  'invalid-recipient': {
    en: 'One of these is not an e-mail address like name@example.org.',
    de: 'Eine Angabe ist keine E-Mail-Adresse wie name@example.org.',
  },
  'invalid-host': {
    en: 'Enter a name like files.example.org, or an IP address.',
    de: 'Geben Sie einen Namen wie files.example.org oder eine IP-Adresse ein.',
  },
  'invalid-port': { en: 'A port is a number from 1 to 65535.', de: 'Ein Port ist eine Zahl von 1 bis 65535.' },
  'invalid-address': {
    en: 'Enter an address like https://files.example.org.',
    de: 'Geben Sie eine Adresse wie https://files.example.org ein.',
  },
  'insecure-address': {
    en: 'Others could read along with http://. Use https://.',
    de: 'Bei http:// könnten Dritte mitlesen. Verwenden Sie https://.',
  },
  'wrong-protocol': {
    en: 'This address is for another kind of destination. Choose that one above. FTPS is not offered.',
    de: 'Diese Adresse gehört zu einer anderen Art von Ziel. Wählen Sie diese oben aus. FTPS wird nicht angeboten.',
  },
  'password-in-address': {
    en: 'Take the password out of the address and enter it in its own field.',
    de: 'Entfernen Sie das Passwort aus der Adresse und geben Sie es im eigenen Feld ein.',
  },
  'differs-from-address': {
    en: 'The address above says something else. Clear this field or change the address.',
    de: 'Die Adresse oben nennt etwas anderes. Leeren Sie dieses Feld oder ändern Sie die Adresse.',
  },
  'invalid-username': {
    en: 'This name holds a character that a user name cannot have.',
    de: 'Dieser Name enthält ein Zeichen, das in Benutzernamen nicht erlaubt ist.',
  },
  'invalid-folder': {
    en: 'Enter a folder like Dictations/Inbox, without “..” or special characters.',
    de: 'Geben Sie einen Ordner wie Diktate/Eingang ein, ohne „..“ und Sonderzeichen.',
  },
  'path-on-computer': {
    en: 'This is the folder’s path on a computer. Enter it as the destination knows it, like Dictations/Inbox.',
    de: 'Das ist der Pfad des Ordners auf einem Computer. Geben Sie ihn so ein, wie das Ziel ihn kennt, etwa Diktate/Eingang.',
  },
  'invalid-bucket': {
    en: 'Enter the bucket’s name as you were given it, such as office-1.',
    de: 'Geben Sie den Namen des Buckets so ein, wie Sie ihn erhalten haben, etwa buero-1.',
  },
  'invalid-client-id': {
    en: 'This is not a client ID. Copy it again from the provider’s page.',
    de: 'Das ist keine Client-ID. Kopieren Sie sie erneut von der Seite des Anbieters.',
  },
  'invalid-token': {
    en: 'This is not a token. Copy it again, without other text.',
    de: 'Das ist kein Token. Kopieren Sie es erneut, ohne weiteren Text.',
  },
  'unknown-token': {
    en: 'One of the words in braces is unknown. Use the keys below.',
    de: 'Ein Platzhalter in Klammern ist unbekannt. Verwenden Sie die Tasten darunter.',
  },
  'unclosed-brace': { en: 'A brace { or } has no partner.', de: 'Zu einer Klammer { oder } fehlt das Gegenstück.' },
}) satisfies Words<Problem>;

export const keyProblemWords = defineMessages({
  'not-a-key': {
    en: 'This file is not a private key. It is often called id_ed25519, id_rsa or ends in .pem.',
    de: 'Diese Datei ist kein privater Schlüssel. Er heißt oft id_ed25519 oder id_rsa oder endet auf .pem.',
  },
  'public-key': {
    en: 'This is the public key. Choose the file of the same name without .pub.',
    de: 'Das ist der öffentliche Schlüssel. Wählen Sie die gleichnamige Datei ohne .pub.',
  },
  'passphrase-needed': { en: 'Enter the key’s passphrase.', de: 'Geben Sie die Passphrase des Schlüssels ein.' },
  'wrong-passphrase': {
    en: 'This passphrase does not open the key.',
    de: 'Diese Passphrase öffnet den Schlüssel nicht.',
  },
  'unsupported-key': {
    en: 'This kind of key cannot be used. Ask for an Ed25519, ECDSA or RSA key in OpenSSH format. PuTTYgen converts a .ppk file under Conversions, Export OpenSSH key.',
    de: 'Diese Art von Schlüssel lässt sich nicht verwenden. Bitten Sie um einen Ed25519-, ECDSA- oder RSA-Schlüssel im OpenSSH-Format. Eine .ppk-Datei wandelt PuTTYgen unter „Conversions, Export OpenSSH key“ um.',
  },
}) satisfies Words<KeyErrorCode>;
