category: history
era: beginnings
year: 1448
linkedPlaceIds: [humboldt-forum]
images: [berlin-palace.svg]
sourceName: Der Tagesspiegel
sourceUrl: http://www.tagesspiegel.de/berlin/serie-was-den-berliner-unwillen-erregte/7301932.html
sources:
  - name: Humboldt Forum
    url: https://www.humboldtforum.org/
publishedAt: 2027-01-10
