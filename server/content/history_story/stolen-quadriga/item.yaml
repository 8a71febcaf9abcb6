category: history
era: prussia_empire
year: 1806
endYear: 1814
linkedPlaceIds: [brandenburg-gate]
images: [brandenburg-gate.svg]
sourceName: Humboldt Forum
sourceUrl: https://humboldtforum.org/de/pferdekopf-der-quadriga
sources:
  - name: Wikidata
    url: https://www.wikidata.org/wiki/Q82425
publishedAt: 2027-01-10
