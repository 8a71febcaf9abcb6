category: culture
subcategory: museum
district: friedrichshain-kreuzberg
lat: 52.50194
lng: 13.39624
address: Lindenstraße 9–14, 10969 Berlin
tags: [free, indoor]
images: [jewish-museum.svg]
sourceName: Jüdisches Museum Berlin
sourceUrl: https://www.jmberlin.de/
publishedAt: 2027-01-10
