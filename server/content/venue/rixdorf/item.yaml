category: neighbourhood
subcategory: old_town
district: neukoelln
lat: 52.4743
lng: 13.4454
address: Richardplatz, 12055 Berlin
tags: [free, outdoor]
images: [smithy.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q831355
publishedAt: 2027-01-10
