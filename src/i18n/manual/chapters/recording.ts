import { type Chapter, heading, paragraph, points, words } from '../chapter';

export const recording: Chapter = {
  id: 'recording',
  title: words('Recording', 'Aufnehmen'),
  summary: words(
    'Pausing, the locked screen, calls and long dictations',
    'Pause, gesperrter Bildschirm, Anrufe und lange Diktate',
  ),
  blocks: [
    paragraph(
      'Hold the phone as you would a dictation device, about a hand’s breadth from your mouth. The level meter above the waveform should move well as you speak. If you are too loud, the app tells you.',
      'Halten Sie das Telefon wie ein Diktiergerät, etwa eine Handbreit vom Mund. Die Pegelanzeige über der Wellenform soll beim Sprechen deutlich ausschlagen. Sind Sie zu laut, sagt die App es Ihnen.',
    ),
    heading('Pause or stop', 'Pause oder Stopp'),
    points(
      words(
        'While you record, the red key becomes **Pause**. Use it to think, and tap it again to go on.',
        'Während der Aufnahme wird die rote Taste zu **Pause**. So können Sie nachdenken und mit derselben Taste fortfahren.',
      ),
      words(
        '**Stop** ends the take. So does listening, moving to another place or sending.',
        '**Stopp** beendet die Aufnahme. Dasselbe geschieht, wenn Sie anhören, an eine andere Stelle gehen oder senden.',
      ),
      words(
        'A dictation always opens at its end, so **Record** simply carries on where you left off.',
        'Ein Diktat öffnet sich immer an seinem Ende. Mit **Aufnehmen** diktieren Sie also einfach weiter.',
      ),
    ),
    heading('While you do something else', 'Wenn Sie etwas anderes tun'),
    paragraph(
      'Recording and playback go on when you leave the dictation, change to another app or lock the phone. Inside the app, a bar at the top leads back and can pause or stop. On the lock screen you see that the app is recording, but never the name of the dictation.',
      'Aufnahme und Wiedergabe laufen weiter, wenn Sie das Diktat verlassen, die App wechseln oder das Telefon sperren. In der App führt eine Leiste am oberen Rand zurück; dort können Sie auch anhalten. Auf dem Sperrbildschirm sehen Sie, dass aufgenommen wird, aber nie den Namen des Diktats.',
    ),
    paragraph(
      'When a call comes in, the take is ended and saved. The app never starts recording again by itself.',
      'Kommt ein Anruf, wird die Aufnahme beendet und gespeichert. Die App nimmt nie von selbst wieder auf.',
    ),
    heading('Long dictations', 'Lange Diktate'),
    paragraph(
      'One take can last 15 minutes, and the app warns you a minute before. Tap **Stop** and **Record** to stay in the same dictation, which may grow to 12 hours. If you reach the limit, the take is saved and **Continue in new part** starts a second dictation with the same name and tags.',
      'Eine Aufnahme kann 15 Minuten dauern; eine Minute vorher werden Sie gewarnt. Mit **Stopp** und **Aufnehmen** bleiben Sie im selben Diktat, das bis zu 12 Stunden lang werden darf. Erreichen Sie die Grenze, wird gespeichert, und **In neuem Teil fortsetzen** beginnt ein zweites Diktat mit demselben Namen und denselben Schlagwörtern.',
    ),
    heading('Quality and noise', 'Qualität und Störgeräusche'),
    paragraph(
      'Under **Settings**, **Quality** sets the size of your files. **Standard** suits almost every dictation. **Low** helps on a slow connection, and **High** suits meetings. Choose **WAVE** only if your office asks for uncompressed sound.',
      'In den **Einstellungen** bestimmt die **Qualität** die Größe Ihrer Dateien. **Standard** passt für fast jedes Diktat. **Niedrig** hilft bei langsamer Verbindung, **Hoch** eignet sich für Besprechungen. Wählen Sie **WAVE** nur, wenn Ihr Büro unkomprimierten Ton verlangt.',
    ),
    paragraph(
      '**Noise reduction** softens engines, fans and traffic while you record. It cannot be taken out afterwards, so switch it off if the sounds around you matter, such as a machine that you are inspecting.',
      'Die **Rauschunterdrückung** dämpft Motoren, Lüfter und Verkehr schon bei der Aufnahme. Sie lässt sich nachträglich nicht entfernen. Schalten Sie sie aus, wenn es auf die Geräusche ankommt, etwa bei einer Maschine, die Sie begutachten.',
    ),
  ],
};
