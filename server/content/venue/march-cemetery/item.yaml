category: historic_place
subcategory: memorial
district: friedrichshain-kreuzberg
lat: 52.52444
lng: 13.43639
address: Ernst-Zinna-Weg 1, 10249 Berlin
tags: [free, outdoor]
images: [march-cemetery.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q1457472
publishedAt: 2027-01-10
