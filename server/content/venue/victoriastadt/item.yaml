category: neighbourhood
subcategory: inner_city
district: lichtenberg
lat: 52.5019
lng: 13.4794
address: Nöldnerstraße, 10317 Berlin
tags: [free, outdoor]
images: [tram-street.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q2250151
publishedAt: 2027-01-10
