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
publishedAt: 2027-01-10
