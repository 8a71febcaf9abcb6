category: history
era: division
year: 1953
linkedPlaceIds: [karl-marx-allee]
images: [karl-marx-allee.svg]
sourceName: Jugendopposition in der DDR
sourceUrl: https://www.jugendopposition.de/node/149615
sources:
  - name: Badische Zeitung
    url: https://badische-zeitung.de/der-kurze-traum-des-17-juni
  - name: Stern
    url: https://www.stern.de/politik/geschichte/daten---fakten-der-aufstand-in-zahlen-3347996.html
publishedAt: 2027-01-10
