import { type Chapter, heading, paragraph, points, words } from '../chapter';

export const help: Chapter = {
  id: 'help',
  title: words('When something goes wrong', 'Hilfe bei Störungen'),
  summary: words('What a message means, and what to do', 'Was eine Meldung bedeutet und was zu tun ist'),
  blocks: [
    heading('The app closed while I was recording', 'Die App wurde während der Aufnahme beendet'),
    paragraph(
      'Open it again. What you said is in the dictation, at the place where you were recording. At most the last half second is missing. If the battery is about to run out, the app ends and saves the take itself.',
      'Öffnen Sie sie erneut. Das Gesprochene steht im Diktat, an der Stelle, an der Sie aufgenommen haben. Es fehlt höchstens die letzte halbe Sekunde. Geht der Akku zur Neige, beendet und speichert die App die Aufnahme von selbst.',
    ),
    heading('The app does not hear me', 'Die App hört mich nicht'),
    points(
      words(
        'If a message says that the microphone is not allowed, tap **Open system settings** and allow it there.',
        'Meldet die App, dass der Zugriff auf das Mikrofon fehlt, tippen Sie auf **Systemeinstellungen öffnen** und erlauben Sie ihn dort.',
      ),
      words(
        'If it stays on **Waiting for voice**, the threshold is too high for your voice. Measure the room again under **Voice and silence**.',
        'Bleibt es bei **Wartet auf Sprache**, ist der Schwellenwert für Ihre Stimme zu hoch. Messen Sie den Raum unter **Sprache und Stille** neu aus.',
      ),
      words(
        'A headset may have taken over. On a phone, **Microphone** in **Settings** shows which one is in use.',
        'Vielleicht hat ein Headset übernommen. Auf dem Telefon zeigt **Mikrofon** in den **Einstellungen**, welches verwendet wird.',
      ),
    ),
    heading('A delivery has failed', 'Ein Versand ist fehlgeschlagen'),
    points(
      words(
        '**Sign-in needed**: the password was refused or the sign-in has expired. Tap **Edit preset**, enter it again, and then **Retry**.',
        '**Anmeldung erforderlich**: Das Passwort wurde abgelehnt oder die Anmeldung ist abgelaufen. Tippen Sie auf **Profil bearbeiten**, geben Sie es neu ein und tippen Sie dann auf **Erneut versuchen**.',
      ),
      words(
        '**The server’s key has changed**: nothing was sent. Ask whoever runs the server whether it was set up anew, and only then tap **Accept the new key**.',
        '**Serverschlüssel hat sich geändert**: Es wurde nichts gesendet. Fragen Sie nach, ob der Server neu eingerichtet wurde, und tippen Sie erst dann auf **Neuen Schlüssel akzeptieren**.',
      ),
      words(
        '**Not reachable**: some office servers answer only inside the office’s network or over its VPN.',
        '**Nicht erreichbar**: Manche Server antworten nur im Netzwerk des Büros oder über dessen VPN.',
      ),
    ),
    heading('Part of a dictation is missing', 'Ein Teil des Diktats fehlt'),
    paragraph(
      'If the device’s storage has damaged a recording, the waveform shows **Audio missing** there, and the rest still plays. The app will not send such a dictation as if it were whole. Delete the gap or dictate over it, or restore a backup, which mends it.',
      'Hat der Gerätespeicher eine Aufnahme beschädigt, zeigt die Wellenform dort **Ton fehlt**; der Rest lässt sich weiter anhören. Die App sendet ein solches Diktat nicht, als wäre es vollständig. Löschen oder überschreiben Sie die Lücke, oder lesen Sie eine Sicherung ein, die sie repariert.',
    ),
    heading('Something else', 'Etwas anderes'),
    paragraph(
      'In **Settings**, tap **Check this device**. It tries the microphone, the speaker and the storage, and **Share the report** gives the result to whoever helps you. The report holds nothing of your dictations.',
      'Tippen Sie in den **Einstellungen** auf **Dieses Gerät prüfen**. Die App prüft Mikrofon, Lautsprecher und Speicher; mit **Bericht teilen** geben Sie das Ergebnis an Ihren IT-Support weiter. Der Bericht enthält nichts aus Ihren Diktaten.',
    ),
  ],
};
