import { type Chapter, heading, paragraph, points, tip, words } from '../chapter';

export const keepingOrder: Chapter = {
  id: 'keeping-order',
  title: words('Keeping order', 'Ordnung halten'),
  summary: words(
    'Names, tags, job details, search and deleting',
    'Namen, Schlagwörter, Auftragsdaten, Suche und Löschen',
  ),
  blocks: [
    heading('Describe a dictation', 'Ein Diktat beschreiben'),
    points(
      words(
        'Tap the name at the top of a dictation to change it.',
        'Tippen Sie oben im Diktat auf den Namen, um ihn zu ändern.',
      ),
      words(
        '**Tags** gather dictations under words of your own, such as a court or a client. You can rename and remove them in **Settings**.',
        '**Schlagwörter** fassen Diktate unter eigenen Begriffen zusammen, etwa einem Gericht oder einem Mandanten. In den **Einstellungen** können Sie sie umbenennen und entfernen.',
      ),
      words(
        '**Details** holds what the office needs to know: **Priority**, **Case reference**, **Work type**, **Author** and a note. They travel inside the file. An **Urgent** dictation stands out in the list and is sent first.',
        'Unter **Details** steht, was das Büro wissen muss: **Priorität**, **Aktenzeichen**, **Dokumentart**, **Verfasser** und ein Hinweis. Diese Angaben werden in der Datei mitgesendet. Was **Eilig** ist, fällt in der Liste auf und geht zuerst hinaus.',
      ),
    ),
    tip(
      'Enter your name once under **Default job details** in **Settings**, and every new dictation has it.',
      'Tragen Sie Ihren Namen einmal in den **Einstellungen** unter **Auftragsvorgaben** ein. Dann steht er in jedem neuen Diktat.',
    ),
    heading('Find it again', 'Wiederfinden'),
    paragraph(
      'Type any part of a name, a tag or the job details into the search field. Capitals and accents do not matter: “mueller” finds “Müller”. Below the field you can filter by **Date**, **Delivery** and tags, also together. **Not sent yet** shows all that the office is still waiting for.',
      'Tippen Sie einen Teil des Namens, eines Schlagworts oder der Auftragsdaten in das Suchfeld. Großschreibung und Umlaute spielen keine Rolle: „mueller“ findet „Müller“. Darunter filtern Sie nach **Zeitraum**, **Versand** und Schlagwörtern, auch kombiniert. **Noch nicht gesendet** zeigt alles, worauf das Büro noch wartet.',
    ),
    heading('Work from the list', 'In der Liste arbeiten'),
    paragraph(
      'Swipe a row to the left for **Send**, **Duplicate** and **Delete**. The three dots at its end offer the same. To send, tag or delete several at once, tap the tick symbol at the top, **Select dictations**.',
      'Wischen Sie eine Zeile nach links für **Senden**, **Duplizieren** und **Löschen**. Die drei Punkte am Zeilenende bieten dasselbe. Um mehrere Diktate auf einmal zu senden, zu verschlagworten oder zu löschen, tippen Sie oben auf das Häkchensymbol **Diktate auswählen**.',
    ),
    paragraph(
      'A deleted dictation stays under **Recently deleted** in **Settings** for 30 days, where **Put back** returns it with all its versions. **Delete for good** removes it at once. If it is still waiting to go out, it does so unless you turn off **Send anyway**.',
      'Ein gelöschtes Diktat bleibt 30 Tage in den **Einstellungen** unter **Zuletzt gelöscht**. **Wiederherstellen** holt es mit allen Versionen zurück. **Endgültig löschen** entfernt es sofort. Wartet es noch auf den Versand, geht es hinaus, sofern Sie **Trotzdem senden** nicht ausschalten.',
    ),
    heading('Bring in other recordings', 'Andere Aufnahmen übernehmen'),
    paragraph(
      '**Import audio**, at the top of the list, turns a voice memo or a file from another recorder into a dictation that you can correct and send. WAVE, MPEG-4 and MP3 always work, up to 12 hours. In a browser you can also drop files on the window.',
      '**Audiodatei importieren** oben in der Liste macht aus einer Sprachnotiz oder der Datei eines anderen Geräts ein Diktat, das Sie korrigieren und senden können. WAVE, MPEG-4 und MP3 gehen immer, bis zu 12 Stunden Länge. Im Browser können Sie Dateien auch auf das Fenster ziehen.',
    ),
  ],
};
