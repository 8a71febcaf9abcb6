category: walk
district: tempelhof-schoeneberg
lat: 52.4733
lng: 13.4014
address: Tempelhofer Damm, 12101 Berlin
tags: [free, outdoor, family]
images: [tempelhof-field.svg]
linkedPlaceIds: [tempelhofer-feld]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q2402748
publishedAt: 2027-01-10
