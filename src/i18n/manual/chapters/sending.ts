import { type Chapter, heading, paragraph, points, tip, words } from '../chapter';

export const sending: Chapter = {
  id: 'sending',
  title: words('Sending', 'Senden'),
  summary: words(
    'One tap, no network, and the delivery queue',
    'Senden per Fingertipp, auch ohne Netz, und der Postausgang',
  ),
  blocks: [
    paragraph(
      'A preset remembers where your dictations go. Once you have one, sending is a single tap. The next chapter shows how to set it up.',
      'Ein Versandprofil merkt sich, wohin Ihre Diktate gehen. Danach genügt zum Senden ein Fingertipp. Wie Sie es einrichten, steht im nächsten Kapitel.',
    ),
    points(
      words(
        'In a dictation, tap **Send** and then a preset. **Done** leads back to the list.',
        'Tippen Sie im Diktat auf **Senden** und dann auf ein Versandprofil. **Fertig** führt zurück zur Liste.',
      ),
      words(
        'In the list, swipe a row to the left and tap **Send**. It goes out with your **Default preset**.',
        'Wischen Sie in der Liste eine Zeile nach links und tippen Sie auf **Senden**. Dafür gilt Ihr **Standardprofil**.',
      ),
      words(
        'Without a preset, **Share…** hands the file to another app, and **Export file** saves it where you choose.',
        'Ohne Versandprofil übergibt **Teilen …** die Datei an eine andere App, und **Datei exportieren** speichert sie an einem Ort Ihrer Wahl.',
      ),
    ),
    paragraph(
      'What goes out is the dictation as it was when you tapped. You need not wait: go on to the next one, or put the phone away.',
      'Gesendet wird das Diktat so, wie es beim Tippen war. Sie müssen nicht warten: Diktieren Sie weiter oder stecken Sie das Telefon ein.',
    ),
    heading('Has it arrived?', 'Ist es angekommen?'),
    paragraph(
      'Each row of the list says how its delivery stands.',
      'Jede Zeile der Liste zeigt den Stand ihres Versands.',
    ),
    points(
      words(
        '**Sent**: the whole file has arrived and was checked. With iCloud Drive, it is in the iCloud folder, and your iPhone uploads it when it can.',
        '**Gesendet**: Die Datei ist vollständig angekommen und geprüft. Bei iCloud Drive liegt sie im iCloud-Ordner, und Ihr iPhone lädt sie hoch, sobald es kann.',
      ),
      words(
        '**Waiting for a network**: there is nothing to do. It goes out by itself when you are online again.',
        '**Wartet auf Netz**: Sie müssen nichts tun. Das Diktat geht von selbst hinaus, sobald Sie wieder online sind.',
      ),
      words(
        '**Handed to the mail app**: the app cannot see whether the mail left. Look in your sent mail.',
        '**An die Mail-App übergeben**: Ob die E-Mail hinausging, kann die App nicht sehen. Schauen Sie in Ihren gesendeten E-Mails nach.',
      ),
      words(
        '**Changed after it was sent**: the office has an older version. Send it again if the change matters.',
        '**Nach dem Senden geändert**: Das Büro hat einen älteren Stand. Senden Sie erneut, wenn es auf die Änderung ankommt.',
      ),
      words(
        '**Failed**: it has not arrived and needs you.',
        '**Fehlgeschlagen**: Das Diktat ist nicht angekommen; Sie müssen eingreifen.',
      ),
    ),
    heading('The delivery queue', 'Der Postausgang'),
    paragraph(
      'Tap the symbol at the end of a row, or open **Delivery queue** in **Settings**. It lists all deliveries, says what went wrong, and offers **Retry** and **Cancel**.',
      'Tippen Sie auf das Symbol am Ende einer Zeile oder öffnen Sie in den **Einstellungen** den **Postausgang**. Er listet jeden Versand, nennt die Ursache eines Fehlers und bietet **Erneut versuchen** und **Abbrechen** an.',
    ),
    paragraph(
      'If a server does not answer, the app tries again after 1, 5, 15 and 60 minutes before it gives up and tells you. While the app is in the background, the phone decides when it may do so. Opening the app catches up at once.',
      'Antwortet ein Server nicht, versucht die App es nach 1, 5, 15 und 60 Minuten erneut, bevor sie aufgibt und Sie benachrichtigt. Im Hintergrund bestimmt das Telefon, wann sie das darf. Beim Öffnen der App wird Fälliges sofort nachgeholt.',
    ),
    tip(
      'Sending never overwrites a file in the office. If the name is taken, the new file gets “-1” at its end, the next “-2”.',
      'Beim Senden wird im Büro nie eine Datei überschrieben. Ist der Name vergeben, erhält die neue Datei am Ende „-1“, die nächste „-2“.',
    ),
  ],
};
