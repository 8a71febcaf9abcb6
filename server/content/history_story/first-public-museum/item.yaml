category: history
era: prussia_empire
year: 1830
linkedPlaceIds: [altes-museum, museum-island]
images: [museum-island.svg]
sourceName: Staatliche Museen zu Berlin
sourceUrl: https://schinkel.smb.museum/image_zeit.php?id=56
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q156722
publishedAt: 2027-01-10
