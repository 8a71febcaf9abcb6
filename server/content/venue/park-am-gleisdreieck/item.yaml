category: sports_outdoor
subcategory: sports
district: friedrichshain-kreuzberg
lat: 52.4945
lng: 13.3775
address: Möckernstraße 26, 10963 Berlin
openingHours: 24/7
tags: [free, outdoor, family]
images: [elevated-railway.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q2052591
publishedAt: 2027-01-10
