category: sports_outdoor
subcategory: pool
district: steglitz-zehlendorf
lat: 52.4386
lng: 13.1789
address: Wannseebadweg 25, 14129 Berlin
tags: [outdoor, family]
images: [lido.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q1545614
publishedAt: 2027-01-10
