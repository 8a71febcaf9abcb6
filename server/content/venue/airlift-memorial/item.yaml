category: historic_place
subcategory: memorial
district: tempelhof-schoeneberg
lat: 52.48411
lng: 13.38739
address: Platz der Luftbrücke, 12101 Berlin
openingHours: 24/7
tags: [free, outdoor]
images: [airlift.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q878229
publishedAt: 2027-01-10
