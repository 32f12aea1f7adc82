import { type Chapter, heading, paragraph, steps, words } from '../chapter';

export const safety: Chapter = {
  id: 'safety',
  title: words('Safe and confidential', 'Sicher und vertraulich'),
  summary: words(
    'Backup, a new phone, the app lock and storage',
    'Datensicherung, neues Telefon, App-Sperre und Speicher',
  ),
  blocks: [
    paragraph(
      'The app has no account, no advertising and no tracking. It contacts only the places that you set up for delivery. This also means that nobody else has a copy: removing the app, or a browser’s data for it, removes your dictations.',
      'Die App hat kein Konto, keine Werbung und keine Nutzungsanalyse. Sie verbindet sich nur mit den Zielen, die Sie für den Versand einrichten. Das heißt auch, dass niemand sonst eine Kopie hat: Wer die App oder ihre Browserdaten entfernt, entfernt die Diktate.',
    ),
    heading('Back up, or move to a new phone', 'Sichern oder auf ein neues Telefon umziehen'),
    steps(
      words(
        'In **Settings**, open **Backup** and tap **Save a backup**. You get one zip file with all dictations, their versions, your settings and your presets.',
        'Öffnen Sie in den **Einstellungen** die **Datensicherung** und tippen Sie auf **Sicherung speichern**. Sie erhalten eine ZIP-Datei mit allen Diktaten, deren Versionen, Ihren Einstellungen und Versandprofilen.',
      ),
      words(
        'Keep the file away from the device. It is not encrypted, so treat it like a client’s file.',
        'Bewahren Sie die Datei außerhalb des Geräts auf. Sie ist nicht verschlüsselt; behandeln Sie sie wie eine Akte.',
      ),
      words(
        'On the other device, tap **Restore a backup**. Nothing that is there already is overwritten.',
        'Tippen Sie auf dem anderen Gerät auf **Sicherung einlesen**. Was dort schon vorhanden ist, wird nicht überschrieben.',
      ),
      words(
        'Enter the passwords of your presets again. They are never part of a backup.',
        'Geben Sie die Passwörter Ihrer Versandprofile neu ein. Sie sind nie Teil einer Sicherung.',
      ),
    ),
    heading('Lock the app', 'Die App sperren'),
    paragraph(
      'With **App lock** in **Settings**, the app asks for your face, fingerprint or passcode before it shows anything, and hides its content when you switch between apps. Recordings and uploads carry on behind the lock.',
      'Mit der **App-Sperre** in den **Einstellungen** fragt die App nach Gesicht, Fingerabdruck oder Code, bevor sie etwas zeigt, und verbirgt ihren Inhalt beim Wechsel zwischen Apps. Aufnahme und Versand laufen hinter der Sperre weiter.',
    ),
    heading('Storage', 'Speicher'),
    paragraph(
      'At **Standard** quality an hour of speech takes less than 30 MB. **Storage** in **Settings** shows what your dictations use, and which have the most history. The app warns you when less than 50 MB are free. At 10 MB it stops recording and saves what you have said.',
      'In der Qualität **Standard** belegt eine Stunde Sprache weniger als 30 MB. **Speicher** in den **Einstellungen** zeigt, was Ihre Diktate belegen und welche den größten Verlauf haben. Sind weniger als 50 MB frei, warnt die App. Bei 10 MB beendet sie die Aufnahme und speichert das Gesprochene.',
    ),
  ],
};
