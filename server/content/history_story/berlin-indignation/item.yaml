category: history
era: beginnings
year: 1448
linkedPlaceIds: [humboldt-forum]
images: [berlin-palace.svg]
sourceName: Der Tagesspiegel
sourceUrl: http://www.tagesspiegel.de/berlin/serie-was-den-berliner-unwillen-erregte/7301932.html
sources:
  - name: Verein für die Geschichte Berlins
    url: https://www.diegeschichteberlins.de/geschichteberlins/berlinabc/stichworteag/555-berliner-unwillen.html
publishedAt: 2027-01-10
