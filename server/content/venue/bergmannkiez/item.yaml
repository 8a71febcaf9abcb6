category: neighbourhood
subcategory: inner_city
district: friedrichshain-kreuzberg
lat: 52.4883
lng: 13.3908
address: Chamissoplatz, 10965 Berlin
tags: [free, outdoor]
images: [tenement-street.svg]
sourceName: Wikidata
sourceUrl: https://www.wikidata.org/wiki/Q449337
publishedAt: 2027-01-10
