category: sports_outdoor
subcategory: zoo
district: lichtenberg
lat: 52.50028
lng: 13.5325
address: Am Tierpark 125, 10319 Berlin
tags: [outdoor, family]
images: [zoo.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q702771
publishedAt: 2027-01-10
